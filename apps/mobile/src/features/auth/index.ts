export { AuthForm } from "./components/auth-form";
export { OpenInApp } from "./components/open-in-app";
export { PasswordOffer, PasswordSheet } from "./components/password-sheet";
export { WelcomePage } from "./components/welcome-page";
export { offerServer, signOut } from "./sign-out";

import { nothing } from "../schemas/primitives";
import { profileFields, signedInSchema, signInFields, signUpFields, userSchema } from "../schemas/user";
import { defineRoutes } from "./route";

export const accountRoutes = defineRoutes({
  signUp: {
    summary: "Create an account",
    method: "POST",
    path: "/auth/signup",
    access: "public",
    input: signUpFields,
    output: signedInSchema,
    creates: true,
    slow: true,
    secret: true,
  },
  signIn: {
    summary: "Sign in with a password",
    method: "POST",
    path: "/auth/login",
    access: "public",
    input: signInFields,
    output: signedInSchema,
    slow: true,
    secret: true,
  },
  signOut: {
    summary: "End this sign-in",
    method: "POST",
    path: "/auth/logout",
    access: "account",
    input: nothing,
    output: nothing,
  },
  getMe: {
    summary: "The signed-in user",
    method: "GET",
    path: "/me",
    access: "account",
    input: nothing,
    output: userSchema,
  },
  updateMe: {
    summary: "Change name, language or theme",
    method: "PATCH",
    path: "/me",
    access: "account",
    input: profileFields,
    output: userSchema,
  },
});

export { useProfileSync } from "./hooks/use-profile-sync";

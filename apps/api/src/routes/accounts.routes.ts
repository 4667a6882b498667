import type { accountRoutes } from "@ledger/shared";
import { redeemMagicLink, requestMagicLink } from "../services/accounts/magic-link.service";
import { getMe, updateMe } from "../services/accounts/profile.service";
import { setPassword, signIn, signOut, signUp } from "../services/accounts/sign-in.service";
import { cancelAccountDeletion, requestAccountDeletion } from "../services/fleet/deletion.service";
import type { Handlers } from "./bind";

export const accountHandlers: Handlers<typeof accountRoutes> = {
  cancelAccountDeletion,
  getMe,
  redeemMagicLink,
  requestAccountDeletion,
  requestMagicLink,
  setPassword,
  signIn,
  signOut,
  signUp,
  updateMe,
};

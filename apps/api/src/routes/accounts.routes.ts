import type { accountRoutes } from "@ledger/shared";
import { getMe, updateMe } from "../services/accounts/profile.service";
import { signIn, signOut, signUp } from "../services/accounts/sign-in.service";
import type { Handlers } from "./bind";

export const accountHandlers: Handlers<typeof accountRoutes> = { signUp, signIn, signOut, getMe, updateMe };

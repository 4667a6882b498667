import Constants from "expo-constants";
import type * as Native from "./phone-link";

export const phoneLink: typeof Native.phoneLink = (path) => {
  const url = new URL(path, window.location.origin);
  url.searchParams.set("server", window.location.origin);
  return `${String(Constants.expoConfig?.scheme)}:/${url.pathname}${url.search}`;
};

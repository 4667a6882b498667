import type { Ref } from "react";

/** What the app tells the page that draws a PDF. */
export type ViewerCommand =
  | { type: "open"; uri: string; page: number; words: string[]; password?: string }
  | { type: "paint"; ground: string; line: string; mark: string }
  | { type: "goTo"; page: number }
  | { type: "zoom"; factor: number }
  | { type: "fit" }
  | { type: "find"; query: string; step?: "next" | "previous" };

export type ViewerEvent =
  | { type: "ready" }
  | { type: "page"; page: number; pages: number }
  | { type: "matches"; current: number; total: number; searching: boolean }
  | { type: "locked"; wrong: boolean }
  | { type: "failed" };

export interface ViewerHandle {
  send(command: ViewerCommand): void;
}

export interface FrameProps {
  ref: Ref<ViewerHandle>;
  label: string;
  onEvent(event: ViewerEvent): void;
}

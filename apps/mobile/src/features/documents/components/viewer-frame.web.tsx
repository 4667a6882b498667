import { useEffect, useImperativeHandle, useRef } from "react";
import address from "../generated/viewer-address";
import type { FrameProps, ViewerCommand, ViewerEvent } from "../viewer-page/messages";

const PAGE = `<!doctype html><body><script src="${address}"></script>`;

/** Brings the viewer into the browser's cache, so that it opens with no connection. */
export const keepViewer = async (): Promise<unknown> => (await fetch(address)).blob();

export function ViewerFrame({ ref, label, onEvent }: FrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const page = () => frame.current?.contentWindow as (Window & { obey?(command: ViewerCommand): void }) | undefined;
  useImperativeHandle(ref, () => ({ send: (command) => page()?.obey?.(command) }));
  useEffect(() => {
    const listen = ({ source, data }: MessageEvent<string>): void => {
      if (source === page()) onEvent(JSON.parse(data) as ViewerEvent);
    };
    addEventListener("message", listen);
    return () => removeEventListener("message", listen);
  }, [onEvent]);
  return (
    <iframe
      ref={frame}
      title={label}
      srcDoc={PAGE}
      onLoad={() => page()?.obey ?? onEvent({ type: "failed" })}
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0 }}
    />
  );
}

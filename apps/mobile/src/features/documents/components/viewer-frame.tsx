import { Asset, useAssets } from "expo-asset";
import { Paths } from "expo-file-system";
import { useImperativeHandle, useRef } from "react";
import { WebView } from "react-native-webview";
import viewerPage from "../generated/viewer.html";
import type { FrameProps, ViewerEvent } from "../viewer-page/messages";

/** Makes sure that the viewer opens with no connection. */
export const keepViewer = (): Promise<unknown> => Asset.loadAsync(viewerPage);

/** Android's WebView cannot show a PDF, so both phones run our own page. */
export function ViewerFrame({ ref, label, onEvent }: FrameProps) {
  const webView = useRef<WebView>(null);
  const uri = useAssets(viewerPage)[0]?.[0]?.localUri;
  useImperativeHandle(ref, () => ({
    send: (command) => webView.current?.injectJavaScript(`obey(${JSON.stringify(command)}); true;`),
  }));
  if (!uri) return null;
  return (
    <WebView
      ref={webView}
      accessibilityLabel={label}
      source={{ uri }}
      // What fails this list is opened in the browser; the check below refuses it outright.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith("file:")}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={Paths.document.parentDirectory.uri}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data) as ViewerEvent)}
      onError={() => onEvent({ type: "failed" })}
      onRenderProcessGone={() => onEvent({ type: "failed" })}
      onContentProcessDidTerminate={() => webView.current?.reload()}
    />
  );
}

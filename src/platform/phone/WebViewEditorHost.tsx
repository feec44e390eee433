import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import editorPage from '../../../generated/editorPage.json';
import type { EditorHostProps } from '../Services';

// A new source object would reload the page.
const SOURCE = { html: editorPage.html };

// A URL outside originWhitelist is opened in the browser, so all are listed and isEditorPage refuses them.
const ORIGIN_WHITELIST = ['*'];

// Android accepts only an array, and iOS warns about a new array in each render.
const DATA_DETECTOR_TYPES: WebViewProps['dataDetectorTypes'] = ['none'];

function isEditorPage(request: { url: string }): boolean {
  return request.url === 'about:blank';
}

export function WebViewEditorHost({ ref, onMessage }: EditorHostProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const [restartCount, setRestartCount] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  function restartPage(): void {
    setRestartCount(restartCount + 1);
  }

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      source={SOURCE}
      style={styles.webView}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={restartPage}
      onRenderProcessGone={restartPage}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isEditorPage}
      allowsLinkPreview={false}
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      fraudulentWebsiteWarningEnabled={false}
      cacheEnabled={false}
      domStorageEnabled={false}
      // The page scrolls its own element, and the app resizes the WebView around the keyboard.
      scrollEnabled={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      removeIosKeyboardObserver
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      autoManageStatusBarEnabled={false}
      // The page's text size is the app's own setting.
      textZoom={100}
      setBuiltInZoomControls={false}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

import {useEffect, useImperativeHandle, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import NativeWebView, {type WebViewNavigation} from 'react-native-webview';
import type {WebViewProps} from '../device/views';

/** The library hands an address outside its whitelist to `Linking` without asking `isUrlAllowed`. */
const ORIGIN_WHITELIST = ['*'];

/** Pages create their frames with these addresses. */
const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export function WebView({
  url,
  isUrlAllowed,
  onPageChange,
  onProgress,
  onError,
  ref,
}: WebViewProps): ReactNode {
  const webView = useRef<NativeWebView>(null);
  // Android does not call `onShouldStartLoadWithRequest` for the first address.
  const isInitialUrlAllowed = isUrlAllowed(url);

  useImperativeHandle(ref, () => ({goBack: () => webView.current?.goBack()}));

  useEffect(() => {
    if (!isInitialUrlAllowed) {
      onError();
    }
  }, [isInitialUrlAllowed, onError]);

  function handleNavigation(page: WebViewNavigation): void {
    if (isUrlAllowed(page.url)) {
      onPageChange({url: page.url, canGoBack: page.canGoBack});
    } else if (!EMPTY_FRAME_URLS.includes(page.url)) {
      // Android permits a navigation when JavaScript has not answered within 250 ms.
      webView.current?.stopLoading();
    }
  }

  function openInSameView(targetUrl: string): void {
    if (isUrlAllowed(targetUrl) && !EMPTY_FRAME_URLS.includes(targetUrl)) {
      webView.current?.injectJavaScript(
        `window.location.assign(${JSON.stringify(targetUrl)}); true;`,
      );
    }
  }

  return (
    isInitialUrlAllowed && (
      <NativeWebView
        ref={webView}
        source={{uri: url}}
        originWhitelist={ORIGIN_WHITELIST}
        onShouldStartLoadWithRequest={request =>
          EMPTY_FRAME_URLS.includes(request.url) || isUrlAllowed(request.url)
        }
        onOpenWindow={event => openInSameView(event.nativeEvent.targetUrl)}
        onNavigationStateChange={handleNavigation}
        onLoadProgress={event => onProgress(event.nativeEvent.progress)}
        onError={onError}
        onContentProcessDidTerminate={onError}
        onRenderProcessGone={onError}
        // The screen shows its own, translated error state.
        renderError={() => <View />}
        allowsBackForwardNavigationGestures
        allowsInlineMediaPlayback
        mediaCapturePermissionGrantType="deny"
      />
    )
  );
}

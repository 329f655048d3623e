import {useCallback, useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import type {ScreenProps} from '../../navigation/types';
import type {WebViewHandle} from '../../services/device/views';
import {PALETTES} from '../../theme/palettes';
import {getWebHost, isBrowsableUrl, upgradeToHttps} from '../../utils/urls';
import {
  Column,
  EmptyState,
  Footer,
  Header,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  useOpenUrl,
} from '../shared';

export function BrowserScreen({route}: ScreenProps<'Browser'>): ReactNode {
  const {t} = useTranslation();
  const {WebView} = useServices().views;
  const openUrl = useOpenUrl();
  const webView = useRef<WebViewHandle>(null);
  const [page, setPage] = useState({url: route.params.url, canGoBack: false});
  const [load, setLoad] = useState({
    url: upgradeToHttps(page.url),
    attemptCount: 0,
  });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const showFailure = useCallback(() => setHasFailed(true), []);
  const host = getWebHost(page.url);

  const isBackHandled =
    Platform.OS === 'android' && page.canGoBack && !hasFailed;
  useEffect(() => {
    if (!isBackHandled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        webView.current?.goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isBackHandled]);

  function reloadPage(): void {
    setHasFailed(false);
    setLoad({
      url: upgradeToHttps(page.url),
      attemptCount: load.attemptCount + 1,
    });
  }

  const externalAction = {
    label: t('browser.openExternally'),
    onPress: () => openUrl(page.url),
  };
  return (
    <Screen>
      <Header isForm title={host ?? ''} />
      {hasFailed || host === null ? (
        <EmptyState
          icons={['link', 'rotateRight']}
          scene="hills"
          palette={PALETTES.lagoon}
          title={t('browser.failedTitle')}
          message={t(
            host === null ? 'browser.notWebAddress' : 'browser.failedMessage',
          )}
          action={
            host === null
              ? undefined
              : {label: t('common.retry'), onPress: reloadPage}
          }
          secondaryAction={externalAction}
        />
      ) : (
        <>
          <ProgressBar progress={progress} />
          <Column grow>
            <WebView
              key={load.attemptCount}
              ref={webView}
              url={load.url}
              isUrlAllowed={isBrowsableUrl}
              onPageChange={nextPage =>
                getWebHost(nextPage.url) !== null && setPage(nextPage)
              }
              onProgress={setProgress}
              onError={showFailure}
            />
          </Column>
          <Footer isRaised>
            <Row justify="space-between">
              <IconButton
                icon="chevronLeft"
                label={t('browser.previousPage')}
                isDisabled={!page.canGoBack}
                onPress={() => webView.current?.goBack()}
              />
              <IconButton
                icon="rotateRight"
                label={t('browser.reload')}
                onPress={reloadPage}
              />
              <IconButton icon="arrowUpRightFromSquare" {...externalAction} />
            </Row>
          </Footer>
        </>
      )}
    </Screen>
  );
}

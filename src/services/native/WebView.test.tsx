import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {WebView} from './WebView';

jest.mock('react-native-webview', () => 'NativeWebView');

function renderWebView(url = 'https://tickets.example') {
  const commands = {
    goBack: jest.fn(),
    injectJavaScript: jest.fn(),
    stopLoading: jest.fn(),
  };
  const props = {
    ref: createRef(),
    onError: jest.fn(),
    onPageChange: jest.fn(),
    onProgress: jest.fn(),
  };
  render(
    <WebView
      {...props}
      url={url}
      isUrlAllowed={candidate => candidate.startsWith('https://')}
    />,
    {createNodeMock: () => commands},
  );
  return {...props, commands};
}

it('whitelists every origin, so that the library opens no other app', () => {
  renderWebView();
  expect(screen.root).toHaveProp('originWhitelist', ['*']);
});

it.each([
  ['https://pay.example', true],
  ['about:blank', true],
  ['http://pay.example', false],
  ['nightjar://invite/A', false],
])('answers a request for %s with %s', (url, expectedAnswer) => {
  renderWebView();
  expect(screen.root.props.onShouldStartLoadWithRequest({url})).toBe(
    expectedAnswer,
  );
});

it('reports an error instead of loading a refused first address', () => {
  const {onError} = renderWebView('http://tickets.example');
  expect(screen.toJSON()).toBeNull();
  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports an allowed page', () => {
  const {onPageChange} = renderWebView();
  fireEvent(screen.root, 'navigationStateChange', {
    url: 'https://pay.example',
    canGoBack: true,
    title: 'Pay',
  });
  expect(onPageChange).toHaveBeenCalledWith({
    url: 'https://pay.example',
    canGoBack: true,
  });
});

it('stops a refused page that has started to load', () => {
  const {commands} = renderWebView();
  fireEvent(screen.root, 'navigationStateChange', {url: 'http://pay.example'});
  expect(commands.stopLoading).toHaveBeenCalledTimes(1);
});

it("opens a new window's address in the same view", () => {
  const {commands} = renderWebView();
  fireEvent(screen.root, 'openWindow', {
    nativeEvent: {targetUrl: 'https://pay.example/"'},
  });
  expect(commands.injectJavaScript).toHaveBeenCalledWith(
    'window.location.assign("https://pay.example/\\""); true;',
  );
});

it('ignores a new window with a refused address', () => {
  const {commands} = renderWebView();
  fireEvent(screen.root, 'openWindow', {
    nativeEvent: {targetUrl: 'nightjar://invite/A'},
  });
  expect(commands.injectJavaScript).not.toHaveBeenCalled();
});

it('reports progress', () => {
  const {onProgress} = renderWebView();
  fireEvent(screen.root, 'loadProgress', {nativeEvent: {progress: 0.4}});
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports the %s event as an error',
  eventName => {
    const {onError} = renderWebView();
    fireEvent(screen.root, eventName, {nativeEvent: {}});
    expect(onError).toHaveBeenCalledTimes(1);
  },
);

it('navigates back through its ref', () => {
  const {ref, commands} = renderWebView();
  ref.current.goBack();
  expect(commands.goBack).toHaveBeenCalledTimes(1);
});

import { useTask } from './useLocalData';

/** A mutation that opens a URL in the browser, and succeeds when the user is back in the app. */
export function useOpenUrl() {
  return useTask(({ browser }, url) => browser.openUrl(url));
}

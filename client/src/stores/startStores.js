const MINUTE_MS = 60_000;

/** Keeps `stores` in step with the clock, the connection and the server. Returns a stop function. */
export function startStores(stores, { appState, clock, connectivity, screenReader }) {
  const { refreshCatalog, refreshCatalogIfDue } = stores.catalog.getState();
  const { setIsConnected, setIsScreenReaderOn, updateTime } = stores.device.getState();
  let minuteTimer;

  function handleMinute() {
    updateTime();
    refreshCatalogIfDue();
    clearTimeout(minuteTimer);
    minuteTimer = setTimeout(handleMinute, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
  }

  function refreshCatalogIfFailed() {
    if (stores.catalog.getState().failure) refreshCatalog();
  }

  function handleForeground() {
    handleMinute();
    refreshCatalogIfFailed();
    stores.location.getState().refreshPosition();
  }

  async function handleConnectivity(isConnected) {
    const hasReconnected = isConnected && !stores.device.getState().isConnected;
    setIsConnected(isConnected);
    if (!hasReconnected) return;
    // A refresh in flight began on the lost connection, and may yet fail.
    const wasRefreshing = stores.catalog.getState().isRefreshing;
    await refreshCatalog();
    if (wasRefreshing) refreshCatalogIfFailed();
  }

  handleMinute();
  const stopFunctions = [
    () => clearTimeout(minuteTimer),
    appState.subscribeToForeground(handleForeground),
    connectivity.subscribe(handleConnectivity),
    screenReader.subscribe(setIsScreenReaderOn),
    stores.access.getState().startMonitoring(),
    stores.deletion.getState().startMonitoring(),
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

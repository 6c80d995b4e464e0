const MINUTE_MS = 60_000;

/** Keeps `stores` in step with the clock, the connection and the server. Returns a stop function. */
export function startStores(stores, { appState, clock, connectivity }) {
  const { refreshCatalog, refreshCatalogIfDue } = stores.catalog.getState();
  const { setIsConnected, updateTime } = stores.device.getState();
  let minuteTimer;

  function handleMinute() {
    updateTime();
    refreshCatalogIfDue();
    clearTimeout(minuteTimer);
    minuteTimer = setTimeout(handleMinute, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
  }

  function handleForeground() {
    handleMinute();
    if (stores.catalog.getState().failure) refreshCatalog();
  }

  function handleConnectivity(isConnected) {
    const hasReconnected = isConnected && !stores.device.getState().isConnected;
    setIsConnected(isConnected);
    if (hasReconnected) refreshCatalog();
  }

  handleMinute();
  const stopFunctions = [
    () => clearTimeout(minuteTimer),
    appState.subscribeToForeground(handleForeground),
    connectivity.subscribe(handleConnectivity),
    stores.access.getState().startMonitoring(),
    stores.deletion.getState().startMonitoring(),
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

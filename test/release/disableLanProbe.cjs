// Expo's CLI probes the network for its LAN address, even to export. With this module empty, the
// probe throws and the CLI uses 127.0.0.1, so the tests send nothing beyond the machine.
require.cache[require.resolve('lan-network')] = { loaded: true, exports: {} };

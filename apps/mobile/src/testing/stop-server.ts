export default () => (globalThis as unknown as { stopServer: () => Promise<void> }).stopServer();

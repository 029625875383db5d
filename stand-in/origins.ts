export const DEFAULT_PORT = 4180;

export const loopbackOrigin = (port: number) => `http://127.0.0.1:${port}`;

export const DEFAULT_API_ORIGIN = loopbackOrigin(DEFAULT_PORT);
export const DEFAULT_FILES_ORIGIN = loopbackOrigin(DEFAULT_PORT + 1);

/** The test server listens here, and with a failing translator on the next port. */
export const API_PORT = Number(process.env.E2E_PORT ?? 4100);
export const PREVIEW_PORT = API_PORT + 2;

export const API_URL = `http://localhost:${API_PORT}`;
export const FAILING_API_URL = `http://localhost:${API_PORT + 1}`;

import { PORTS } from '../ports';

export const DEFAULT_API_URL = `http://${window.location.hostname}:${PORTS.server}`;

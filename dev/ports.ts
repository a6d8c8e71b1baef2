export const PORTS = { server: 8080, metro: 8081, preview: 5173 } as const;

export const DEV_PORTS = { api: 3000, devPage: 3001, permitProvider: 3002, expo: 8081 } as const;

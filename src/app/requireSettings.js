/** Returns the values in order, or throws an error that names those that are missing. */
export function requireSettings(settings) {
  const missing = Object.keys(settings).filter((name) => !settings[name]?.trim());
  if (missing.length > 0)
    throw new Error(`Rinkday was built without ${missing.join(', ')}. See .env.example.`);
  return Object.values(settings).map((value) => value.trim());
}

export default function SettingsSheet(): null {
  return null;
}

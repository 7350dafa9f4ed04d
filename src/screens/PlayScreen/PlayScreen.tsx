export default function PlayScreen(): null {
  return null;
}

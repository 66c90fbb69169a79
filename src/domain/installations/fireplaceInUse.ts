export function isFireplaceInUse({
  kind,
  decommissionedOn,
}: {
  kind: string;
  decommissionedOn: string | null;
}): boolean {
  return kind === 'fireplace' && decommissionedOn === null;
}

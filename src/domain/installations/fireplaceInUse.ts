interface Installation {
  kind: string;
  decommissionedOn: string | null;
}

export function isDecommissioned({ decommissionedOn }: Installation, date: string): boolean {
  return decommissionedOn !== null && decommissionedOn <= date;
}

export function isFireplaceInUse(installation: Installation, date: string): boolean {
  return installation.kind === 'fireplace' && !isDecommissioned(installation, date);
}

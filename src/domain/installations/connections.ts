import type { EntityRecord } from '../entities/registry';

type Installation = Pick<EntityRecord<'installation'>, 'id' | 'chimneyId' | 'fireplaceId'>;

function refersTo(source: Installation, target: Installation): boolean {
  return source.chimneyId === target.id || source.fireplaceId === target.id;
}

/** The installations that `installation` is directly connected to, in either direction. */
export function listConnectedInstallations<Item extends Installation>(
  installation: Item,
  installations: readonly Item[],
): Item[] {
  return installations.filter(
    (other) => refersTo(installation, other) || refersTo(other, installation),
  );
}

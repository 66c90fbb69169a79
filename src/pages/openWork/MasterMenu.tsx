import { memo, type ReactElement } from 'react';
import { MenuSection } from '../../components';
import { AuditMenuRow } from '../audit/AuditMenuRow';

/** The district master's statutory screens. */
export const MasterMenu = memo(function MasterMenu(): ReactElement {
  return (
    <MenuSection>
      <AuditMenuRow />
    </MenuSection>
  );
});

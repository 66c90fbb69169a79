import { memo, type ReactElement } from 'react';
import { MenuSection } from '../../components';
import { AuditMenuRow } from '../audit/AuditMenuRow';
import { RegisterMenuRow } from '../register/RegisterLinks';

/** The district master's statutory screens. */
export const MasterMenu = memo(function MasterMenu(): ReactElement {
  return (
    <MenuSection>
      <AuditMenuRow />
      <RegisterMenuRow />
    </MenuSection>
  );
});

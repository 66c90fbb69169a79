import type { ReactElement } from 'react';
import { useRouteParams } from '../../hooks/useRouteParams';
import { InstallationForm } from './InstallationForm';

export function InstallationEditorScreen(): ReactElement {
  return <InstallationForm {...useRouteParams<'InstallationEditor'>()} />;
}

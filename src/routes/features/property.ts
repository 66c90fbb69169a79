import type { InstallationKind } from '../../domain/entities/installation';
import { AddressDetailScreen } from '../../pages/contacts/AddressDetailScreen';
import { NewContactScreen } from '../../pages/contacts/NewContactScreen';
import { InstallationEditorScreen } from '../../pages/installations/InstallationEditorScreen';
import { InstallationScreen } from '../../pages/installations/InstallationScreen';
import { PropertyEditorScreen } from '../../pages/property/PropertyEditorScreen';
import { PropertyScreen } from '../../pages/property/PropertyScreen';
import type { PropertyTab } from '../../pages/property/PropertyTabs';
import { UnitEditorScreen } from '../../pages/property/UnitEditorScreen';

export type PropertyParams = {
  Property: { propertyId: string; appointmentId?: string; tab?: PropertyTab };
  PropertyEditor: { propertyId?: string };
  AddressDetail: { propertyId: string; contactId?: string };
  NewContact: { propertyId: string; unitId?: string };
  UnitEditor: { propertyId: string; unitId?: string };
  Installation: { installationId: string };
  InstallationEditor: { propertyId: string; installationId?: string; kind?: InstallationKind };
};

export const propertyScreens = {
  Property: PropertyScreen,
  PropertyEditor: PropertyEditorScreen,
  AddressDetail: AddressDetailScreen,
  NewContact: NewContactScreen,
  UnitEditor: UnitEditorScreen,
  Installation: InstallationScreen,
  InstallationEditor: InstallationEditorScreen,
};

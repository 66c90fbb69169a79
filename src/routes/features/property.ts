export type PropertyParams = {
  Property: {
    propertyId: string;
    appointmentId?: string;
    tab?: 'houseFile' | 'installations' | 'measurement' | 'detectors' | 'energyLaw';
  };
  PropertyEditor: { propertyId?: string };
  AddressDetail: { propertyId: string; contactId?: string };
  Installation: { installationId: string };
  InstallationEditor: { propertyId: string; installationId?: string };
};

export const propertyScreens = {};

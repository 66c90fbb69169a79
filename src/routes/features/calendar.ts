import { AppointmentEditorScreen } from '../../pages/calendar/AppointmentEditorScreen';

export type CalendarParams = {
  AppointmentEditor: {
    appointmentId?: string;
    propertyId?: string;
    date?: string;
    userId?: string;
  };
};

export const calendarScreens = { AppointmentEditor: AppointmentEditorScreen };

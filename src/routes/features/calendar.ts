export type CalendarParams = {
  AppointmentEditor: {
    appointmentId?: string;
    propertyId?: string;
    date?: string;
    userId?: string;
  };
};

export const calendarScreens = {};

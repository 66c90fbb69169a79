export interface PushEvent {
  type: 'appointmentChanged';
  appointmentId: string;
}

export interface PushChannel {
  subscribe(handler: (event: PushEvent) => void): void;
  unsubscribe(): void;
}

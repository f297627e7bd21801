// The build and the phone, for the developer panel.

export interface DeviceFacts {
  version: string;
  build: string;
  system: string;
  model: string;
  runtime: string;
}

export interface DeviceService {
  describe(): Promise<DeviceFacts>;
}

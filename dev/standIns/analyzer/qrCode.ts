import createQrCode from 'qrcode-generator';

export function encodeQrCode(bytes: Uint8Array): ReturnType<typeof createQrCode> {
  const code = createQrCode(0, 'L');
  code.addData(String.fromCharCode(...bytes), 'Byte');
  code.make();
  return code;
}

export const signature = {
  title: 'Signature',
  pad: 'Signature pad',
  signHere: 'Sign here',
  signerName: 'Signer’s name',
  turn: 'Turn to signer',
  turnBack: 'Turn back',
  clear: 'Clear',
  accept: 'Accept',
};

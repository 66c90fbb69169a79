export const media = {
  signature: {
    title: 'Signature',
    pad: 'Signature pad',
    signHere: 'Sign here',
    signerName: 'Signer’s name',
    turn: 'Turn to signer',
    clear: 'Clear',
    accept: 'Accept',
  },
};

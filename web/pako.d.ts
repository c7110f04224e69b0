declare module 'pako' {
  export function inflate(bytes: Uint8Array, options: {to: 'string'}): string;
}

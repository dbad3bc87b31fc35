// build.mts says which file each of these is.
declare module 'embedded:*' {
  const bytes: Uint8Array;
  export default bytes;
}

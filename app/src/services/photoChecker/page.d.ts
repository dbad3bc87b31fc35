// `npm run checker -w app` builds the page. Metro gives an asset's number, and Vite its address.

declare module '*/photo-checker.html' {
  const asset: number;
  export default asset;
}

declare module '*/photo-checker.html?url' {
  const address: string;
  export default address;
}

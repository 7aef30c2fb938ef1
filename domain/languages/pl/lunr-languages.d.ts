declare module 'lunr-languages/*' {
  export default function addTo(lunr: object): void;
}

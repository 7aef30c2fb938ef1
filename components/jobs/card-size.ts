/** How much room a card has. In the deck its height is given, so long texts are cut there. */
export interface CardSize {
  roomy?: boolean;
  fixedHeight?: boolean;
}

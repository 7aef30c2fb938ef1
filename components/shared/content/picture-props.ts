export interface PictureProps {
  uri: string;
  style: { width: number; height: number; backgroundColor: string };
  onError: () => void;
}

import Barcode from "lucide-react-native/icons/barcode";
import Calendar from "lucide-react-native/icons/calendar";
import Circle from "lucide-react-native/icons/circle";
import Image from "lucide-react-native/icons/image";
import Minus from "lucide-react-native/icons/minus";
import Shapes from "lucide-react-native/icons/shapes";
import Square from "lucide-react-native/icons/square";
import Star from "lucide-react-native/icons/star";
import Type from "lucide-react-native/icons/type";

/** For each kind of element, and for the tool that adds shapes. */
export const GLYPHS = {
  text: Type,
  barcode: Barcode,
  icon: Star,
  shape: Shapes,
  rect: Square,
  ellipse: Circle,
  line: Minus,
  photo: Image,
  date: Calendar,
};

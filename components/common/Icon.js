import Ionicons from "@expo/vector-icons/Ionicons";
import theme from "../../styles/theme";

function Icon({ name, color = "action", size = "icon", style }) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      color={theme.color[color]}
      size={theme.size[size]}
      style={style}
    />
  );
}

export default Icon;

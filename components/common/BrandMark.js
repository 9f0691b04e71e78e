import Svg, { G, Path } from "react-native-svg";
import theme from "../../styles/theme";

function BrandMark() {
  return (
    <Svg
      aria-hidden
      width={theme.size.thumb}
      height={theme.size.thumb}
      viewBox="0 0 64 64"
    >
      <G
        fill="none"
        strokeWidth={6.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M5 32 32 9l27 23" stroke={theme.color.card} />
        <Path d="m20 43 9 10 16-19" stroke={theme.color.attention} />
      </G>
    </Svg>
  );
}

export default BrandMark;

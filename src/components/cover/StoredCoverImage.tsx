import { Image, type ImageStyle } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCoverUri } from "@/hooks/book/use-cover-uri";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";

// An image this close to 2:3 fills the frame. Any other, such as a square audiobook cover, is fitted whole.
const ASPECT_RATIO_TOLERANCE = 0.09;

const styles = StyleSheet.create({ frame: { flex: 1, alignItems: "center", justifyContent: "center" } });

/** Fills its parent with the image at `coverLocalPath`, or with `fallback` while there is none. */
export function StoredCoverImage({
    coverLocalPath,
    fallback,
}: {
    coverLocalPath: string;
    fallback: ReactNode;
}): ReactNode {
    const uri = useCoverUri(coverLocalPath);
    const [aspectRatio, setAspectRatio] = useState(COVER_ASPECT_RATIO);
    if (uri === null) {
        return fallback;
    }
    const isFitted = Math.abs(aspectRatio - COVER_ASPECT_RATIO) > ASPECT_RATIO_TOLERANCE;
    // The image is fitted by its size, because view-shot's web capture ignores `contentFit`.
    const fittedStyle: ImageStyle =
        aspectRatio > COVER_ASPECT_RATIO ? { aspectRatio, width: "100%" } : { aspectRatio, height: "100%" };
    return (
        <View style={styles.frame}>
            <Image
                source={{ uri }}
                recyclingKey={uri}
                accessibilityLabel=""
                cachePolicy="memory"
                onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                style={isFitted ? fittedStyle : StyleSheet.absoluteFill}
            />
        </View>
    );
}

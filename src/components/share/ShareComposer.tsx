import { type ReactNode, useDeferredValue, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { TextField } from "@/components/form/TextField";
import { useDiscardGuard } from "@/components/sheet/use-discard-guard";
import { FormBody } from "@/components/ui/FormBody";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { usePreviewSize } from "@/hooks/share/use-preview-size";
import type { ShareCard } from "@/hooks/share/use-share-card";
import { CARD_FORMAT_LABELS, CARD_FORMATS, CARD_IMAGE_SIZES } from "@/models/card-options";
import { createCaption } from "@/models/card-text";
import { getCaptureWidth } from "@/services/view-capture";
import { SPACING } from "@/styles/layout";

import { ShareCardView } from "./cards/ShareCardView";
import { ExportButtons } from "./ExportButtons";
import { StyleCarousel } from "./StyleCarousel";
import { StyleSwatches } from "./StyleSwatches";

const FORMAT_OPTIONS = CARD_FORMATS.map((value) => ({ value, label: CARD_FORMAT_LABELS[value] }));

const styles = StyleSheet.create({
    offscreen: { position: "absolute", bottom: 0, left: -10_000 },
    controls: { width: "100%", maxWidth: 560, alignSelf: "center", gap: SPACING.md },
    sideControls: { flex: 1, justifyContent: "center", gap: SPACING.xl },
    caption: { minHeight: 84 },
    sideCaption: { minHeight: 160 },
});

/** Chooses a card's format, style and caption, and exports it. */
export function ShareComposer({ content, handle, initialOptions }: ShareCard): ReactNode {
    const { isBesideControls } = usePreviewSize();
    const surfaceRef = useRef<View>(null);
    const [format, setFormat] = useState(initialOptions.format);
    const [cardStyle, setCardStyle] = useState(initialOptions.cardStyle);
    const [editedCaption, setEditedCaption] = useState<string | null>(null);
    const [copiedCaption, setCopiedCaption] = useState<string | null>(null);
    useDiscardGuard(Boolean(editedCaption) && editedCaption !== copiedCaption);

    // A card can have hundreds of views. The first render draws only the selected preview, and a background render
    // adds its neighbors and the capture surface.
    const isFirstRender = useDeferredValue(false, true);

    const caption = editedCaption ?? createCaption(content);
    const card = { content, handle, format, cardStyle };
    const surfaceWidth = getCaptureWidth(CARD_IMAGE_SIZES[format].width);
    const formatControl = (
        <SegmentedControl label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
    );
    const preview = <StyleCarousel {...card} showsNeighbors={!isFirstRender} onChange={setCardStyle} />;
    const styleAndCaption = (
        <>
            <StyleSwatches value={cardStyle} onChange={setCardStyle} />
            <TextField
                label="Caption"
                multiline
                inputStyle={isBesideControls ? styles.sideCaption : styles.caption}
                value={caption}
                onChangeText={setEditedCaption}
            />
        </>
    );

    return (
        <>
            {!isFirstRender && (
                <View style={styles.offscreen}>
                    <ShareCardView {...card} ref={surfaceRef} width={surfaceWidth} />
                </View>
            )}
            <FormBody
                footer={
                    <ExportButtons
                        surfaceRef={surfaceRef}
                        kind={content.kind}
                        options={{ format, cardStyle }}
                        caption={caption}
                        isDisabled={isFirstRender}
                        onCaptionCopied={setCopiedCaption}
                    />
                }
            >
                {isBesideControls ? (
                    <TwoColumns
                        left={preview}
                        right={
                            <View style={styles.sideControls}>
                                {formatControl}
                                {styleAndCaption}
                            </View>
                        }
                    />
                ) : (
                    <>
                        <View style={styles.controls}>{formatControl}</View>
                        {preview}
                        <View style={styles.controls}>{styleAndCaption}</View>
                    </>
                )}
            </FormBody>
        </>
    );
}

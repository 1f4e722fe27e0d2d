import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import {
    Carousel,
    type CarouselItemAnimation,
    type CarouselPanGesture,
    type CarouselRef,
} from "react-native-reanimated-carousel";

interface CenteredCarouselProps<Item> {
    items: Item[];
    selectedIndex: number;
    width: number;
    height: number;
    /** The distance between the centers of adjacent items. */
    itemWidth: number;
    renderItem: (item: Item, index: number) => ReactNode;
    onSelect: (index: number) => void;
}

const SCALE_LOSS_PER_ITEM = 0.14;
const PAN_ACTIVATION_DISTANCE = 10;
const SCROLL_ANIMATION = { type: "timing", duration: 260 } as const;

/** Mounts the current item and the one on each side of it. */
const RENDER_WINDOW_SIZE = 2;

const styles = StyleSheet.create({ item: { flex: 1, alignItems: "center", justifyContent: "center" } });

function createItemAnimation(width: number, itemWidth: number): CarouselItemAnimation {
    return (relativeProgress) => {
        "worklet";
        const translateX = (width - itemWidth) / 2 + relativeProgress * itemWidth;
        const scale = 1 - SCALE_LOSS_PER_ITEM * Math.min(1, Math.abs(relativeProgress));
        return { transform: [{ translateX }, { scale }] };
    };
}

/** Leaves vertical drags to the scroll view around the carousel. */
function configurePanGesture(gesture: CarouselPanGesture): void {
    gesture.activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE]);
    gesture.config.touchAction = "pan-y";
}

/** A carousel that centers the item at `selectedIndex`, with its neighbors smaller beside it. */
export function CenteredCarousel<Item>(props: CenteredCarouselProps<Item>): ReactNode {
    const { items, selectedIndex, width, height, itemWidth, renderItem, onSelect } = props;
    const carouselRef = useRef<CarouselRef>(null);

    useEffect(() => {
        carouselRef.current?.scrollTo({ index: selectedIndex });
    }, [selectedIndex]);

    return (
        <Carousel
            ref={carouselRef}
            data={items}
            defaultIndex={selectedIndex}
            loop={false}
            itemSize={itemWidth}
            renderWindowSize={RENDER_WINDOW_SIZE}
            animation={SCROLL_ANIMATION}
            itemAnimation={createItemAnimation(width, itemWidth)}
            style={{ width, height, alignSelf: "center" }}
            onConfigurePanGesture={configurePanGesture}
            onSnapToItem={onSelect}
            renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
        />
    );
}

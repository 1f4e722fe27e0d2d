import Constants from "expo-constants";
import { Image } from "expo-image";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";

const PRIVACY_FACTS = [
    {
        icon: "phone-portrait-outline",
        title: "Your library stays with you",
        subtitle:
            "Without an account, Deckle makes no network requests. Book search and text recognition run on your device.",
    },
    {
        icon: "eye-off-outline",
        title: "Nobody is watching",
        subtitle: "No ads, no analytics, no feed and no recommendation algorithm.",
    },
    {
        icon: "archive-outline",
        title: "Device backups",
        subtitle:
            "Android's automatic cloud backup is off for Deckle. An iPhone's own device backup may include your library.",
    },
    {
        icon: "sync-outline",
        title: "If you sign in",
        subtitle:
            "Your email address, library and covers are stored on the sync server, and your book searches go to it. Deleting your account removes your data there and keeps your own copy.",
    },
] as const;

const CREDITS = [
    {
        title: "Open Library",
        subtitle:
            "Titles, authors and ISBNs in the small-press catalog. Its genres are model-labelled, and its page counts are approximate.",
    },
    { title: "Literata", subtitle: "The typeface, by TypeTogether, under the SIL Open Font License." },
    { title: "Ionicons", subtitle: "Icons by Ionic, under the MIT License." },
];

export default function AboutScreen(): ReactNode {
    return (
        <Screen title="About and privacy">
            <ScrollBody tabIndex={0}>
                <EmptyState
                    illustration={
                        <Image
                            source={require("../../assets/favicon.png") as number}
                            accessibilityLabel=""
                            style={{ width: 72, height: 72 }}
                        />
                    }
                    title="Deckle"
                    message={`Named after the rough edge of handmade paper.\nVersion ${Constants.expoConfig?.version}`}
                />
                <Section title="Privacy">
                    <RowGroup>
                        {PRIVACY_FACTS.map((fact) => (
                            <ListRow key={fact.title} titleVariant="bodyStrong" {...fact} />
                        ))}
                    </RowGroup>
                </Section>
                <Section title="With thanks to">
                    <RowGroup>
                        {CREDITS.map((credit) => (
                            <ListRow key={credit.title} titleVariant="bodyStrong" {...credit} />
                        ))}
                    </RowGroup>
                </Section>
            </ScrollBody>
        </Screen>
    );
}

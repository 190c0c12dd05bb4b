"""The invented members of the demo data, and what they write."""

from typing import NamedTuple


class DemoMember(NamedTuple):
    email_name: str
    display_name: str
    handle: str
    # The first is the member's home; each of the others is one trip.
    country_codes: tuple[str, ...]
    approves_followers: bool = False
    is_moderator: bool = False


MEMBERS = (
    DemoMember("mara", "Mara Lindqvist", "mara", ("FI", "DE", "MC", "UY", "KZ")),
    DemoMember("ines", "Inês Costa", "ines_c", ("FI", "MC", "UY")),
    DemoMember("tomo", "Tomo Arai", "tomo", ("FI", "DE")),
    DemoMember("jonas", "Jonas Weber", "jonas_w", ("DE", "FI")),
    DemoMember("lucia", "Lucía Pereira", "lucia", ("UY", "FI", "DE"), approves_followers=True),
    DemoMember("aigerim", "Aigerim Sadykova", "aigerim", ("KZ", "FI")),
    DemoMember("elias", "Elias Korhonen", "elias", ("FI", "KZ")),
    DemoMember("moderator", "Otto Virtanen", "otto", ("FI",), is_moderator=True),
    DemoMember("deals", "Bean Deals", "bean_deals", ()),
    DemoMember("new", "Noor Haddad", "noor", ()),
)

FOLLOWEES_BY_HANDLE = {
    "mara": ("ines_c", "tomo", "jonas_w", "lucia"),
    "ines_c": ("mara", "tomo", "elias"),
    "tomo": ("mara", "ines_c"),
    "jonas_w": ("mara", "aigerim"),
    "lucia": ("mara", "ines_c"),
    "otto": ("ines_c", "elias"),
}

DRINKS = ("Flat white",) * 4 + ("Filter",) * 3 + ("Cortado",) * 2 + ("Espresso", "Cappuccino")

POSITIVE_NOTES = (
    "Bright and clean, a little like blackcurrant. Stayed for a second cup.",
    "Silky milk and a quiet corner table. Good for an hour of reading.",
    "The cardamom buns come out at ten. Plan around it.",
    "They let me taste two beans before I chose.",
    "Morning sun on the window seats, and nobody hurries you.",
    "Small room, serious coffee. Worth the queue.",
    "Cocoa and hazelnut, exactly the right temperature.",
    "Came in from the rain and lost the afternoon.",
    "The barista remembered my order from last time.",
    None,
)
NEGATIVE_NOTES = (
    "A handsome room, but my cup was too hot to taste.",
    "Fine in a hurry. Too loud for a conversation.",
    "Darker roast than I like.",
    None,
)
COMMENTS = (
    "Adding this to my list.",
    "Next time, try the filter.",
    "Is there room for a laptop?",
    "My favourite in the whole city.",
)
SPAM_TEXT = "Cheap beans, delivered anywhere! Message me for a discount code."

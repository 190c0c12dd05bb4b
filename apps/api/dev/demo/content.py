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

# In Helsinki: far enough apart for separate pins, and well within the preview's street data.
VISITED_CAFE_NAMES = (
    "Baguette & Co",
    "Café Aalto",
    "Cafe Artisan",
    "Café Artist",
    "Cafe Esplanad",
    "Café Strindberg",
    "Caffe Mansku",
    "Fratello Torrefazione",
    "Jääpuiston kahvila",
    "Karl Fazer Café",
    "Roasberg",
    "Well Coffee",
)
WISHLIST_NOTES_BY_CAFE_NAME = {
    "Café Metro": None,
    "Cafe Portaali": None,
    "Ihana Kahvila Baari": "Ask for the back room",
    "Isabella Cafe": None,
    "Kahvi Charlotta": "Go before nine",
}

DRINKS = ("Flat white",) * 4 + ("Filter",) * 2 + ("Cortado",) * 2 + ("Espresso", "Cappuccino")
BLACK_DRINKS = ("Filter", "Espresso")

POSITIVE_NOTES = (
    "Bright and clean, a little like blackcurrant. Stayed for a second cup.",
    "A silky cup and a quiet corner table. Good for an hour of reading.",
    "The cardamom buns come out at ten. Plan around it.",
    "They let me taste two beans before I chose.",
    "Morning sun on the window seats, and nobody hurries you.",
    "Small room, serious coffee. Worth the queue.",
    "Cocoa and hazelnut, exactly the right temperature.",
    "Came in from the rain and lost the afternoon.",
    "The barista remembered my order from last time.",
    "Marble tables, high ceilings, and a cup that lives up to them.",
    "Sweet as caramel without any sugar. I bought a bag for home.",
    "Sit at the counter and watch them work.",
    "Warm cinnamon bun, old jazz, snow outside. Hard to leave.",
    "Full at noon and calm by two. The coffee is as good at either.",
    None,
)
NEGATIVE_NOTES = (
    "A handsome room, but my cup was too hot to taste.",
    "Fine in a hurry. Too loud for a conversation.",
    "Darker roast than I like.",
    "Pleasant enough, but out of my way.",
    None,
)
REPLIES_BY_COMMENT = {
    "Adding this to my list.": "Tell me when you go, and we can share a bun.",
    "Next time, try the filter.": "Good tip. Saving it for Sunday.",
    "Is there room for a laptop?": "At the back, yes. Not at lunchtime.",
    "My favourite in the whole city.": "I went because of you!",
    "I walk past it every day and have never been in.": "Leave ten minutes early tomorrow.",
}
COMMENTS = tuple(REPLIES_BY_COMMENT)
SPAM_TEXT = "Cheap beans, delivered anywhere! Message me for a discount code."

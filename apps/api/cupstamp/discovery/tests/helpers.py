def list_all_ids(client, path, *, between_pages=lambda: None):
    """Follow `next` to the end of the list and return its row ids as strings."""
    page = client.get(path).json()
    rows = page["results"]
    while page["next"] is not None:
        between_pages()
        separator = "&" if "?" in path else "?"
        page = client.get(f"{path}{separator}cursor={page['next']}").json()
        rows += page["results"]
    return [str(row["id"]) for row in rows]

"""The demo store's products: a priced selection of the app's starter catalog."""

import json
from decimal import Decimal
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from ghalla.catalog.models import Category, Product, SellMode
from ghalla.clock import get_current_time

STARTER_CATALOG_PATH = Path(__file__).parents[3] / "features/catalog/data/starterCatalog.json"
FIRST_PLU = 123
PRICES_BY_NAME = {
    "Tomatoes": "8.50",
    "Cucumbers": "5.00",
    "Potatoes": "4.25",
    "Yellow onions": "3.50",
    "Bananas": "6.95",
    "Red apples": "9.00",
    "Mandarins": "7.50",
    "Lemons": "8.00",
    "Mint (bunch)": "1.50",
    "Eggplant": "4.75",
    "Carrots": "4.50",
    "Watermelon": "2.50",
    "Red grapes": "14.00",
    "Jazan mangoes": "16.00",
    "Green bell peppers": "7.00",
    "Garlic": "12.00",
    "Strawberries (punnet)": "10.00",
    "Avocados": "18.00",
    "Zucchini": "6.00",
    "Okra": "15.00",
    "Parsley (bunch)": "1.00",
    "Romaine lettuce (head)": "3.00",
    "Taif pomegranates": "19.00",
    "Navel oranges": "5.50",
    "Sukkari rutab dates": "22.00",
    "Ajwa dates": "65.00",
    "Tomatoes (foam box)": "25.00",
}


def add_demo_catalog(session: Session, store_id: UUID) -> list[Product]:
    starter_catalog = json.loads(STARTER_CATALOG_PATH.read_bytes())
    now = get_current_time()
    categories = {
        category["key"]: Category(
            id=uuid4(),
            store_id=store_id,
            name_ar=category["nameAr"],
            name_en=category["nameEn"],
            sort_order=index,
            updated_at=now,
        )
        for index, category in enumerate(starter_catalog["categories"])
    }
    items = {item["nameEn"]: item for item in starter_catalog["products"]}
    products = [
        Product(
            id=uuid4(),
            store_id=store_id,
            category_id=categories[items[name]["categoryKey"]].id,
            name_ar=items[name]["nameAr"],
            name_en=name,
            aliases=items[name]["aliases"],
            sell_mode=SellMode(items[name]["sellMode"]),
            price=Decimal(price),
            price_updated_at=now,
            plu=f"{FIRST_PLU + index:05d}",
            image_key=items[name]["imageKey"],
            is_quick_key=True,
            sort_order=index,
            updated_at=now,
        )
        for index, (name, price) in enumerate(PRICES_BY_NAME.items())
    ]
    session.add_all([*categories.values(), *products])
    return products

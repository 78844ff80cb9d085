from sqlalchemy import func, update

from ghalla.database import create_database_engine
from ghalla.stores.models import StoreVersion
from ghalla.zatca.prior_decisions import hold_all_queues


def start_new_epoch(database_url: str) -> int:
    """Make every device replay its recent records and pull again. Return the store count."""
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        hold_all_queues(connection)
        result = connection.execute(update(StoreVersion).values(epoch=func.gen_random_uuid()))
    engine.dispose()
    return result.rowcount

from fastapi import APIRouter, Response

from ghalla.catalog.importing.export import export_catalog
from ghalla.catalog.importing.parsing import parse_file
from ghalla.catalog.importing.schemas import ImportRequest, ImportResult
from ghalla.catalog.importing.service import ImportPlan
from ghalla.stores.access import CatalogManager
from ghalla.stores.versioning import lock_store

router = APIRouter(prefix="/catalog", tags=["catalog"])


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


@router.post("/import/preview")
def preview_import(body: ImportRequest, caller: CatalogManager) -> ImportResult:
    return ImportPlan(caller, parse_file(body.content, body.mapping)).describe_result()


@router.post("/import")
def import_products(body: ImportRequest, caller: CatalogManager) -> ImportResult:
    parsed = parse_file(body.content, body.mapping)
    lock_store(caller.session, caller.store_id)
    plan = ImportPlan(caller, parsed)
    result = plan.describe_result()
    plan.apply_changes()
    return result


@router.get("/export", response_class=WorkbookResponse)
def export_products(caller: CatalogManager) -> WorkbookResponse:
    return WorkbookResponse(export_catalog(caller))

from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from nibblecrate.accounts import deletion, pin, pin_reset, service
from nibblecrate.accounts.schemas import AccountUpdate, PinReset, PinUpdate, PinVerification, UserRead
from nibblecrate.dependencies import CallerDep, ClientHostDep, ContextDep, SessionDep

router = APIRouter(prefix="/account", tags=["account"])


@router.patch("")
async def update_account(body: AccountUpdate, caller: CallerDep, session: SessionDep) -> UserRead:
    return await service.rename_user(session=session, user_id=caller.user_id, display_name=body.display_name)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    caller: CallerDep, session: SessionDep, context: ContextDep, background_tasks: BackgroundTasks
) -> None:
    for apple_refresh_token in await deletion.delete_account(session=session, caller=caller):
        background_tasks.add_task(context.identity_verifier.revoke_token, apple_refresh_token)


@router.put("/pin", status_code=HTTPStatus.NO_CONTENT)
async def set_pin(body: PinUpdate, caller: CallerDep, session: SessionDep) -> None:
    await pin.change_pin(session=session, family_id=caller.family_id, pin=body.pin, current_pin=body.current_pin)


@router.post("/pin/verify", status_code=HTTPStatus.NO_CONTENT)
async def verify_pin(body: PinVerification, caller: CallerDep, session: SessionDep) -> None:
    await pin.commit_pin_attempt(session=session, family_id=caller.family_id, pin=body.pin)


@router.post("/pin/reset-code", status_code=HTTPStatus.NO_CONTENT)
async def request_pin_reset_code(
    caller: CallerDep, session: SessionDep, context: ContextDep, client_host: ClientHostDep
) -> None:
    await pin_reset.send_pin_reset_code(
        session=session, context=context, user_id=caller.user_id, client_host=client_host
    )


@router.post("/pin/reset", status_code=HTTPStatus.NO_CONTENT)
async def reset_pin(body: PinReset, caller: CallerDep, session: SessionDep, context: ContextDep) -> None:
    await pin_reset.reset_pin(session=session, context=context, user_id=caller.user_id, body=body)
